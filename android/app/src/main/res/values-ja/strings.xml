<resources>
    <string name="app_name">トナセキ</string>
</resources>
