<resources>
    <color name="background">#0B0B0D</color>
    <color name="accent">#08628A</color>
</resources>
