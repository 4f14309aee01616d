<resources>
    <string name="widget_label">Horas de este mes</string>
    <string name="widget_description">Consulta las horas de este mes y registra tu actividad.</string>
</resources>
