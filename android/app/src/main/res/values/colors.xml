<resources>
    <color name="app_background">#1E2746</color>
    <color name="app_accent">#9FE3D0</color>
</resources>
