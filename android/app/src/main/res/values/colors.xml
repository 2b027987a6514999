<resources>
    <color name="app_background">#F8F9FA</color>
</resources>
