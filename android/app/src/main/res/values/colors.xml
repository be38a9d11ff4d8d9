<resources>
    <color name="accent">#AD4E00</color>
    <color name="launch_background">#F8F9FA</color>
</resources>
