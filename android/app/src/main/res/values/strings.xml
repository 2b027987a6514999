<resources>
    <string name="app_name">Cubulici</string>
</resources>
