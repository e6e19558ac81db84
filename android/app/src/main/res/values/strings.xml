<resources>
    <string name="app_name">Stillpost</string>
</resources>
