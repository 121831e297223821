<resources>
    <string name="app_name">Tonaseki</string>
</resources>
