<resources>
    <color name="accent">#1D4ED8</color>
    <color name="icon_background">#2563EB</color>
    <color name="launch_background">#F3F4F6</color>
</resources>
