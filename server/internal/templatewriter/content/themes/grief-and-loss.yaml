young:
  titles: ["{hero} and the Pancake Song", "Missing Miss Pearl", "{hero} Makes the First One"]
  slots: { adult: Uncle Ray, feeling: sadness, trouble: missing Miss Pearl, thought: It will always hurt this much, step: sing the pancake song }
  recap:
    premise: "{hero} loved Miss Pearl like family, and Miss Pearl had died."
    outcome: "{hero} and {adult} sang Miss Pearl’s pancake song, and missed her together."
    slots: { step: share one good memory }
  problem:
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      Miss Pearl was like family, and she had died.
      She used to make pancakes and sing with {hero}.
      Today, {adult} got out the pan.
      + It was not the same.
    rich: |
      {hero} loved Miss Pearl very much, and Miss Pearl had died.
      {adult} said that her body had stopped working and could not start again.
      Each Sunday, Miss Pearl used to come and make pancakes, and sing to the pan.
      + She said that they would not puff up unless they heard a song.
      Now it was Sunday, and {adult} was getting out the pan.
      {hero} kept listening for her knock.
  setback:
    scene: { room: kitchen, pose: hold, mood: sad }
    simple: |
      {hero} set out Miss Pearl’s cup.
      “She died, love, so she can’t come back,” said {adult}.
      “Then no pancakes!” cried {hero}.
      + {adult} turned off the stove and stayed.
    rich: |
      {hero} put Miss Pearl’s yellow cup on the table, just in case.
      “I wish she could, but when someone dies, they can’t come back,” said {adult}.
      “Then I don’t want pancakes, not ever!” shouted {hero}.
      {they} pushed the bowl away, and flour puffed over the table.
      + It settled on the cup, and on the chair where nobody was.
      {adult} was not mad, and he turned off the stove and stayed.
  low_point:
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      {hero} hurt all over, with no place to kiss.
      “{thought},” {they} thought.
      {they} just wanted one of Miss Pearl’s hugs.
      + The room was so quiet.
    rich: |
      {hero} hurt all over, but there was no place to put a bandage.
      “{thought},” {they} thought.
      {they} had been extra good all week, in case that would help.
      But nothing {they} did had made her die, and nothing could undo it.
      + That was a very big thing for one person to know.
      + The kitchen was so quiet that {they} could hear the fridge hum.
  attempt:
    scene: { room: kitchen, pose: stand, mood: calm }
    simple: |
      But {hero} still knew the pancake song.
      “I’ll teach you,” {they} told {adult}.
      The two of them sang and cried.
      + {adult} held {hero} close.
    rich: |
      Then {hero} noticed that something was going around in {their} head.
      It was the pancake song, and {they} still knew all the words.
      “You have to sing to pancakes, and I can show you how,” {they} said.
      They both cried in the middle part, and {adult} held {them} close.
      + “It’s all right for us to cry, because we miss her,” he said.
      “I’m here to take care of you, and we can talk about her any time.”
  resolution:
    scene: { room: kitchen, pose: sit, mood: calm, prop: flower }
    simple: |
      {hero} still missed Miss Pearl, and that was okay.
      {they} put a flower in Miss Pearl’s cup.
      + {adult} poured, and they sang.
      The first pancake puffed right up.
    rich: |
      {hero} still missed Miss Pearl, that day and lots of days after.
      Some Sundays {they} cried, and some Sundays {they} just wanted to play.
      + {adult} said that both kinds of Sunday were fine.
      The yellow cup stayed on the table, with a flower in it.
      {adult} never did get the tune right, so {hero} had to sing extra loud.
      The pancakes puffed up anyway.
older:
  titles: ["{hero} and Seven Across", "The Unfinished Crossword", "{hero} Says His Name"]
  slots: { adult: Ms. Delacroix, feeling: grief, trouble: missing Walt, thought: I should be over this by now, step: tell one story about Walt }
  recap:
    premise: "Walt had been like family to {hero}, and last month he had died."
    outcome: "{hero} told {adult} about Walt and his crosswords, and cried, and laughed once too."
    role: "{their} teacher"
    slots: { step: share one memory }
  problem:
    scene: { room: classroom, pose: sit, mood: sad, prop: letter }
    simple: |
      Walt had been like family to {hero}, and Walt had died.
      They used to do crosswords.
      Weeks later, {adult} gave one out in class.
      + {hero} had not seen it coming.
    rich: |
      Walt had been part of {hero}’s whole life, and six weeks ago Walt had died.
      They used to do the crossword, in pen, with Walt making up words to fit.
      {hero} had not cried at the funeral, and people said how well {they} {were} doing.
      + By now the cards had stopped coming, and nobody said Walt’s name.
      {hero} just wanted to get through a normal Friday.
      Then {adult} passed out a crossword, as a treat.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated }
    simple: |
      “I’ll save this for Walt,” {hero} thought.
      Then {they} remembered.
      {they} crushed the page and said, “I’m fine.”
      + {they} {were} not fine.
    rich: |
      Walt will love seven across, {hero} thought, and for one second it was true.
      Then {they} remembered, and it was like being told all over again.
      “Are you okay?” asked the boy beside {them}.
      “I’m fine, this is just stupid,” {hero} said, and crushed the page.
      + It came out so loud that pencils stopped all over the room.
      {adult} quietly said that the hall was free, and waited by the door.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s throat ached from holding it in.
      “{thought},” {they} thought.
      + {they} had not said a real goodbye.
    rich: |
      {hero}’s throat ached, and {their} arms felt too heavy to lift.
      It made no sense to get through a funeral and be flattened by a worksheet.
      “{thought},” {they} thought.
      + Right behind that came the opposite fear, that one day {they} would be.
      The last thing {they} had said to Walt was “see you,” with {their} mouth full.
      + {they} had thought that there would be hundreds more chances.
  attempt:
    scene: { room: classroom, pose: hold, mood: sad, prop: letter }
    simple: |
      “Can I tell you about Walt?” asked {hero}.
      {they} laughed and cried as {they} told it.
      “It’s okay to still miss him,” said {adult}.
      + She asked to hear more.
    rich: |
      What {hero} wanted, it turned out, was to say Walt’s name to someone.
      “Walt once wrote in ‘snerb’ and swore it was a kind of duck,” {they} said.
      {they} laughed, and it turned into crying, and {adult} stayed for both.
      “There’s no due date on missing him,” said {adult}.
      + She asked what else Walt had made up, and there was plenty.
      Then she asked if she could call home, so {hero} would not be alone with it.
  resolution:
    scene: { room: kitchen, pose: sit, mood: calm, prop: letter }
    simple: |
      {adult} helped {hero} meet kids who missed someone too.
      Some days still hurt a lot.
      + Some were good, and that was allowed.
      One night, {they} did a crossword in pen.
    rich: |
      {adult} helped {hero} join a lunch group for kids who had lost someone.
      It still came out of nowhere, in the soup aisle or halfway through a song.
      There were good days too, and {they} slowly stopped feeling bad about those.
      + At home, people had begun telling Walt stories at dinner.
      One night {they} smoothed out the crossword and found a pen.
      Seven across had five letters, and {they} wrote in “snerb.”
report:
  summaries:
    - "We read a story in which someone {hero} loved had died. The person in it is made up. {hero} shared a memory with a caring adult, and the missing was allowed to go on."
    - "In today’s story, an ordinary moment reminded {hero} of a made-up loved one who had died. An adult stayed close, and {hero} found a way to keep something they had shared."
  questions:
    - "What did {hero} get to keep of the person in the story?"
    - "Is there someone you miss? Would you like to tell me something about them?"
    - "Is there anything you wonder about dying? You can ask me, now or later."
    - "When you feel sad, do you like company, quiet or something to do?"
  tips:
    - "Use the plain word “died,” since “asleep” or “lost” can confuse or frighten. Expect the same questions more than once, and say that nothing a child thought or said causes a death."
    - "Children often grieve in bursts, sad one minute and playing the next. Keep routines steady, say the person’s name, and let {hero} see that you can be sad and still take care of {them}."
