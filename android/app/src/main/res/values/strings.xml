<resources>
    <string name="app_name">Milecast</string>
</resources>
