young:
  titles: ["{hero} and the Very Loud Baby", "Is There Room on That Lap?", "{hero} Asks for Ten Minutes"]
  slots: { adult: Nana Joy, feeling: jealousy, trouble: the new baby, thought: They love the baby more, step: ask for some lap time }
  recap:
    premise: "A new baby had come, and {hero} always had to wait."
    outcome: "{hero} got {adult}’s lap for one whole book."
    slots: { trouble: all the waiting }
  problem:
    scene: { room: living_room, pose: stand, mood: sad, prop: baby }
    simple: |
      A new baby had come to {hero}’s home.
      {hero} wanted {adult} to read a book.
      “In a minute,” said {adult}.
      + It was always in a minute.
    rich: |
      A new baby had come to live at {hero}’s house, and he was staying.
      He could not do a thing, but people clapped when he burped.
      + When {hero} burped, {they} had to say excuse me.
      {adult} had the best lap in the family, and it used to be {hero}’s.
      Now {hero} stood next to it, holding the bear book.
      “In a minute, love,” said {adult}, for the third time.
  setback:
    scene: { room: living_room, pose: sit, mood: frustrated, prop: blanket }
    simple: |
      So {hero} lay down and yelled, “Waah!”
      That woke the real baby.
      Now {adult} was busy for even longer.
      + “Send him back,” said {hero}.
    rich: |
      {hero} had noticed how the baby got things, so {they} tried it.
      {they} lay on the rug and yelled, “Waah!”
      It was a very good waah, and it woke the real baby right up.
      + He turned as red as a tomato and showed {them} how it was done.
      {adult} had to start the rocking all over again.
      “Can’t we send him back?” asked {hero}, but it was too loud to hear.
  low_point:
    scene: { room: living_room, pose: sit, mood: sad, prop: book }
    simple: |
      {hero} felt prickly and cold.
      “{thought},” {they} thought.
      + Being big was no fun.
    rich: |
      {hero} went behind the couch, feeling prickly all over.
      People kept saying how big {they} {were} now, as if {they} had asked to be.
      + So far, being big just meant waiting and fetching diapers.
      “{thought},” {they} thought.
      + Maybe there was only so much love in a house, like cake.
      {they} opened the bear book, but {they} could not do the voices.
  attempt:
    scene: { room: living_room, pose: hold, mood: determined, prop: book }
    simple: |
      {hero} brought the egg timer to {adult}.
      “I miss you, so can I have a turn?”
      “Oh, I miss you too,” said {adult}.
      + She put the baby in his crib.
    rich: |
      {hero} had one thing that the baby did not have, and that was words.
      When it was quiet, {they} got the egg timer and took it to {adult}.
      “I still need a lap, so can I have ten minutes that are just mine?”
      “Oh, my love, my lap has missed you too,” said {adult}.
      + “Nobody gets your share, because each child comes with their own.”
      She laid the baby in his basket and turned the dial.
  resolution:
    scene: { room: living_room, pose: sit, mood: happy, prop: book }
    simple: |
      Now {hero} had lap time each day.
      The baby was still too loud.
      + {they} did not have to like that.
      But once, a tiny hand held {hero}’s finger.
    rich: |
      They read the whole bear book, and {adult} did all the voices.
      After that, {hero} had ten minutes each day, though some days they came late.
      The baby was still loud, and {hero} still did not always like him.
      + {adult} said that was allowed, and that she was not fond of the noise herself.
      One day {hero} showed the baby the bear, just so he would know.
      He took hold of {hero}’s finger and would not give it back.
older:
  titles: ["{hero} and the Wrong Shelf", "Somebody Else’s Cereal", "{hero} Keeps Thursday"]
  slots: { adult: Aunt Simone, feeling: resentment, trouble: the new people, thought: There’s no room for me now, step: ask to keep one thing }
  recap:
    premise: "A stepdad and his son had moved in, and {hero}’s home felt strange."
    outcome: "{hero} asked to keep eggs-for-dinner night, and the whole house said yes."
    slots: { trouble: the changes at home, step: ask to keep one thing the same }
  problem:
    scene: { room: kitchen, pose: stand, mood: frustrated, prop: box }
    simple: |
      A stepdad and his son had joined {hero}’s home.
      Nothing was where it used to be.
      {adult} had come to help unpack.
      + “Isn’t this great?” they all said.
    rich: |
      {hero} had a stepdad now, named Greg, and he came with a son.
      They had moved in with forty boxes and a different kind of milk.
      They were both perfectly nice, which left {hero} with nothing to point to.
      + There was a line for the bathroom, and somebody whistled in it.
      On Thursday, {adult} came by to help unpack the kitchen.
      Thursday had always been eggs-for-dinner night, but Greg was making fish.
  setback:
    scene: { room: kitchen, pose: stand, mood: frustrated }
    simple: |
      Then {hero} saw the new boy, Neil, with {their} mug.
      “You don’t even live here!” {they} yelled.
      But Neil did.
      + He put it down and left.
    rich: |
      {hero} had said “it’s fine” so many times that it had worn smooth.
      Then Greg’s son, Neil, came in drinking out of {their} chipped blue mug.
      “That’s mine, and you don’t even live here!” {they} yelled.
      + It was a lot of noise to make about a mug.
      “I kind of have to,” said Neil, and he set it down and left.
      Greg went after him, and the fish began to stick.
  low_point:
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      {hero} felt homesick, right there at home.
      “{thought},” {they} thought.
      + No one had asked {them} first.
    rich: |
      {hero}’s hands were shaking, so {they} put them under the table.
      It was strange to be homesick in your own kitchen.
      + All the adults were so happy that minding felt like spoiling a party.
      “{thought},” {they} thought.
      Even the spoons had been moved to a different drawer.
      + No one had done anything wrong, and {they} had still lost something.
  attempt:
    scene: { room: kitchen, pose: sit, mood: determined, prop: egg }
    simple: |
      “I need one thing to stay the same,” said {hero}.
      {they} picked eggs for dinner, once a week.
      {adult} helped {them} tell the rest.
      + {they} told the boy sorry, too.
    rich: |
      {hero} worked out that it was not the mug, or even the people.
      “I need one thing to stay how it was, and I pick Thursdays,” {they} told {adult}.
      “You’re allowed to miss the old way,” said {adult}, who called them all in.
      {hero} said it again, and told Neil that {they} {were} sorry.
      + Then, since it seemed only fair, {they} asked what Neil would keep.
      “My whole house,” said Neil, “but I’d take Sunday waffles.”
  resolution:
    scene: { room: kitchen, pose: sit, mood: calm, prop: egg }
    simple: |
      It did not feel like a family yet.
      But {hero} had egg night back.
      + The mug got its own hook.
      The new boy asked how to flip an egg.
    rich: |
      Both nights went on the calendar, and the blue mug got its own hook.
      No one said that {hero} had to feel like a family by any set date.
      Some days it was still like living in a bus station.
      + But {they} had not thought before about Neil’s spoons being in the wrong house.
      The next Thursday, {they} made the eggs, and Neil hung around the stove.
      “Does your dad always whistle?” asked {hero}, and Neil said, “It gets worse.”
report:
  summaries:
    - "We read a story in which someone new joined {hero}’s made-up household. {hero} had mixed feelings about {trouble} and asked for one thing to count on."
    - "In today’s story, {hero} wondered whether there was still room for {them} in a changing family. The family is made up. An adult listened, and a small routine was set aside for {hero}."
  questions:
    - "What was {hero} really missing in the story?"
    - "Can a person like someone new and still miss how things were?"
    - "What is one thing in our home that you hope always stays the same?"
    - "If we had ten minutes just for us, what would you want to do?"
  tips:
    - "Protect a short, regular time alone with {hero}, give it a name and let {them} choose what you do."
    - "When someone joins a household, allow mixed feelings. Ask for kindness, and let affection come at its own speed."
