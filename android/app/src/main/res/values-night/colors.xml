<resources>
    <color name="ground">#10131C</color>
</resources>
