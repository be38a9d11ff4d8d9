<resources>
    <color name="accent">#FFB366</color>
    <color name="launch_background">#151413</color>
</resources>
