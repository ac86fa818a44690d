<resources>
    <string name="app_name">Nazori</string>
</resources>
