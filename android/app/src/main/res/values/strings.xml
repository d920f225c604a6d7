<resources>
    <string name="app_name">Milecast</string>
    <string name="widget_label">Route weather</string>
    <string name="widget_description">The worst weather on a saved route\'s next departure</string>
</resources>
