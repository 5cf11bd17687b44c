<resources>
    <color name="brand">#006EC2</color>
    <color name="primary">#006EC2</color>
    <color name="background">#F1F3F6</color>
</resources>
