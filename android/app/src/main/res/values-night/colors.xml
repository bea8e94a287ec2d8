<resources>
    <color name="accent">#93C5FD</color>
    <color name="launch_background">#111827</color>
</resources>
