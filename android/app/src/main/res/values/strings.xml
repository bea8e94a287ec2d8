<resources>
    <string name="app_name">Plugmark</string>
</resources>
