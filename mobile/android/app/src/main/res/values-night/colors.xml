<resources>
    <color name="primary">#5BB0F5</color>
    <color name="background">#040B11</color>
</resources>
