<resources>
    <string name="app_name">Miminare</string>
</resources>
