<resources>
    <string name="widget_label">Heures du mois</string>
    <string name="widget_description">Consultez vos heures du mois et notez votre activité.</string>
</resources>
