<resources>
    <string name="app_name">Sotto</string>
</resources>
