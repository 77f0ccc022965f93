<resources>
    <color name="brand_background">#0B4F4A</color>
    <color name="brand_accent">#0F766E</color>
</resources>
