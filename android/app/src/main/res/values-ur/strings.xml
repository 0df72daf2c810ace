<resources>
    <string name="app_name">گیٹ رہنما</string>
</resources>
