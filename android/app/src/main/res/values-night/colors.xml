<resources>
    <color name="accent">#62D0F5</color>
</resources>
