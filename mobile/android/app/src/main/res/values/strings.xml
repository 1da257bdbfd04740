<resources>
    <string name="app_name" translatable="false">Sulear</string>
</resources>
