<resources>
    <string name="app_name">Civar</string>
</resources>
