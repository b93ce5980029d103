<resources>
    <color name="navy">#122A47</color>
    <color name="page">#FAF9FC</color>
</resources>
