<resources>
    <string name="app_name">Sotto</string>
    <string name="widget_name">Affirmations</string>
    <string name="widget_description">Your own words, through the day.</string>
</resources>
