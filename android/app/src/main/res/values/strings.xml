<resources>
    <string name="app_name">Cardlark</string>
</resources>
