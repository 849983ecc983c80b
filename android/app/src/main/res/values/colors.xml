<resources>
    <color name="mark">#085CA7</color>
    <color name="brand">#085CA7</color>
</resources>
