<resources>
    <string name="widget_label">Horas deste mês</string>
    <string name="widget_description">Veja as horas deste mês e registre sua atividade.</string>
</resources>
