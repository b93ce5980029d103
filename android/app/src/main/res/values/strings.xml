<resources>
    <string name="app_name">Heemfolio</string>
</resources>
