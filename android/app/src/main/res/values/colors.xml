<resources>
    <color name="thrum_background">#F4F3F0</color>
    <color name="thrum_accent">#0077C2</color>
    <color name="thrum_icon_background">#0E1014</color>
</resources>
