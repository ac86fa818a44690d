<resources>
    <color name="window_background">#09090B</color>
</resources>
