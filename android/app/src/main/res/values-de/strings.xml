<resources>
    <string name="widget_label">Stunden in diesem Monat</string>
    <string name="widget_description">Sieh deine Stunden in diesem Monat und trage deinen Dienst ein.</string>
</resources>
