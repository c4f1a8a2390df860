<resources>
    <color name="accent">#C8431B</color>
    <color name="background">#F5F4F1</color>
</resources>
