<resources>
    <string name="app_name">دليل الأبواب</string>
</resources>
