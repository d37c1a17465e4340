<resources>
    <color name="brand">#33507E</color>
    <color name="launch_background">#0E0B0A</color>
</resources>
