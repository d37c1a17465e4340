<resources>
    <string name="app_name">Moonwren</string>
</resources>
