<resources>
    <color name="brand_accent">#2DD4BF</color>
</resources>
