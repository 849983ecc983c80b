<resources>
    <color name="brand">#7DB8F0</color>
</resources>
