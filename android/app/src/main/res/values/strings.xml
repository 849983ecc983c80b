<resources>
    <string name="app_name">Tidyround</string>
</resources>
