<resources>
    <color name="accent_text">#CDEA75</color>
    <color name="background">#141619</color>
</resources>
