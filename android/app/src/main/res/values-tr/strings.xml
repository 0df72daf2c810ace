<resources>
    <string name="app_name">Kapı Bulucu</string>
</resources>
