<resources>
    <color name="accent">#C3E35F</color>
    <color name="accent_text">#4A6A00</color>
    <color name="background">#F3F4F6</color>
    <color name="on_accent">#15171B</color>
</resources>
