<resources>
    <string name="app_name">PilgrimGateFinder</string>
</resources>
