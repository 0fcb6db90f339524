<resources>
    <string name="app_name">Thrum</string>
</resources>
