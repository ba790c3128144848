<resources>
    <string name="app_name">DealDori</string>
</resources>
