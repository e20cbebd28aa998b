<resources>
    <color name="brand">#3E5DE7</color>
    <color name="ground">#FFFFFF</color>
</resources>
