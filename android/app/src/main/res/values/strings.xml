<resources>
    <string name="app_name">Gate Finder</string>
</resources>
