<resources>
    <string name="app_name">Doseline</string>
</resources>
