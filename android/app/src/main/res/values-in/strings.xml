<resources>
    <string name="app_name">Cari Pintu</string>
</resources>
