<resources>
    <string name="app_name">Corbel</string>
</resources>
