<resources>
    <color name="accent">#8852E0</color>
    <color name="window_background">#F6F6F9</color>
</resources>
