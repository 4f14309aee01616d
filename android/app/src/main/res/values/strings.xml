<resources>
    <string name="app_name" translatable="false">Sheaf</string>
    <string name="widget_label">Hours this month</string>
    <string name="widget_description">See this month’s hours and log your activity.</string>
</resources>
