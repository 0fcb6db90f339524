<resources>
    <color name="thrum_background">#0E1014</color>
    <color name="thrum_accent">#5CC8FF</color>
</resources>
